import type { Microphone } from '../../../mobile/src/app/services'

export const browserMicrophone = {} as Microphone
