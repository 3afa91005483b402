import 'reflect-metadata'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { SignJWT } from 'jose'

const LEAF_OID = '1.2.840.113635.100.6.11.1'
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const DER_NULL = new Uint8Array([5, 0])

/** Self-signed without `issuer`. */
export async function createCertificate({
  name,
  issuer = undefined,
  isAuthority = true,
  oids = [],
  namedCurve = 'P-384',
  notAfter = new Date('2040-01-01')
}) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, false, ['sign'])
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...oids.map((oid) => new Extension(oid, false, DER_NULL))
    ]
  })
  return { certificate, privateKey: keys.privateKey }
}

/** A chain shaped like the App Store's: P-384 authorities above a P-256 leaf. */
export async function createChain(root, overrides = {}) {
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    oids: [INTERMEDIATE_OID],
    ...overrides.intermediate
  })
  const leaf = await createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oids: [LEAF_OID],
    namedCurve: 'P-256',
    ...overrides.leaf
  })
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'))
  return { x5c, privateKey: leaf.privateKey }
}

export function signPayload({ x5c, privateKey }, payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(privateKey)
}
