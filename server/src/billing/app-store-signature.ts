// @peculiar/x509 requires this polyfill to load first.
import 'reflect-metadata'
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose'
import { z } from 'zod'

const ALGORITHM = 'ES256'
/** The root also certifies other signers. These extensions mark the App Store's own chain. */
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1'
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1'

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) })
const signedPayloadSchema = z.looseObject({ signedDate: z.int().pipe(z.coerce.date()) })

/** Returns the payload of an App Store JWS. Rejects unless it chains to the DER `rootCertificate`. */
export async function verifyAppStoreSignature(
  jws: string,
  rootCertificate: Buffer
): Promise<unknown> {
  // The third certificate is the sender's copy of the root, which proves nothing.
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws))
  const leaf = new X509Certificate(x5c[0])
  const intermediate = new X509Certificate(x5c[1])
  const root = new X509Certificate(rootCertificate)

  // Validity is checked at the signing time, because a yearly receipt can outlive its certificate.
  const payload = signedPayloadSchema.parse(decodeJwt(jws))
  const date = payload.signedDate
  const isTrustedChain =
    leaf.getExtension(LEAF_MARKER_OID) &&
    intermediate.getExtension(INTERMEDIATE_MARKER_OID) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    (await intermediate.verify({ publicKey: root.publicKey, date })) &&
    (await leaf.verify({ publicKey: intermediate.publicKey, date }))
  if (!isTrustedChain) throw new Error('x5c is not an App Store chain under the root certificate')

  const leafKey = await importX509(leaf.toString('pem'), ALGORITHM)
  await compactVerify(jws, leafKey, { algorithms: [ALGORITHM] })
  return payload
}
