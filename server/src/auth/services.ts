export type AuthServices = object
