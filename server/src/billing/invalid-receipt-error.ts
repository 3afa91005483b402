import { ApiError } from '../http/api-error'

export class InvalidReceiptError extends ApiError {
  constructor(message: string) {
    super('invalid_receipt', message)
  }
}
