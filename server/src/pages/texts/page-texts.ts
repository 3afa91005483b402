import type { PAGE_PATHS } from '@keyhako/core'

export type PageName = keyof typeof PAGE_PATHS

export interface Section {
  heading: string
  paragraphs: string[]
}

export interface PageText {
  title: string
  summary: string
  sections: Section[]
}

export interface DeletionTexts {
  subscriptionNotice: string
  addressHeading: string
  emailLabel: string
  emailOrPhoneLabel: string
  sendCode: string
  codeHeading: string
  formatCodeSent(address: string): string
  codeLabel: string
  confirmation: string
  deleteAccount: string
  restart: string
  deletedHeading: string
  formatDeleted(address: string): string
  notFoundHeading: string
  formatNotFound(address: string): string
  formatRateLimited(minutes: number): string
  errors: Record<'invalidEmail' | 'invalidEmailOrPhone' | 'invalidCode' | 'unavailable', string>
}

export interface PageTexts {
  languageName: string
  operatorHeading: string
  pages: Record<PageName, PageText>
  deletion: DeletionTexts
}
