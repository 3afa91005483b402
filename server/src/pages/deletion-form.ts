import type { Language } from '@keyhako/core'
import type { DeletionState } from './deletion-flow'
import { html, type Html } from './html'
import { getPageUrl } from './layout'
import { PAGE_TEXTS } from './texts'
import type { DeletionTexts } from './texts/page-texts'

interface FormOptions {
  language: Language
  hasPhoneSignIn: boolean
}

interface Field {
  name: 'address' | 'code'
  label: string
  value: string
  attributes: Html
}

/** Plain forms that post back to the page, so deletion needs no script, cookie or session. */
export function renderDeletionForm(state: DeletionState, options: FormOptions): Html {
  const texts = PAGE_TEXTS[options.language].deletion
  const notice = html`<div class="card notice"><p>${texts.subscriptionNotice}</p></div>`
  const step = html`<div class="card">${renderStep(state, texts, options)}</div>`
  // After a submit the outcome comes first, so that a small screen shows it without scrolling.
  return state.step === 'address' ? html`${notice}${step}` : html`${step}${notice}`
}

function renderStep(state: DeletionState, texts: DeletionTexts, options: FormOptions): Html {
  const pageUrl = getPageUrl('deleteAccount', options.language)
  const restartLink = html`<a class="restart" href="${pageUrl}">${texts.restart}</a>`

  switch (state.step) {
    case 'address': {
      const field: Field = {
        name: 'address',
        label: options.hasPhoneSignIn ? texts.emailOrPhoneLabel : texts.emailLabel,
        value: state.address,
        attributes: html`inputmode="email" autocomplete="email" autocapitalize="none"`
      }
      return html`<form method="post" action="${pageUrl}">
        <h2>${texts.addressHeading}</h2>
        ${renderField(field, formatError(state, texts))}
        <button>${texts.sendCode}</button>
      </form>`
    }
    case 'code': {
      const field: Field = {
        name: 'code',
        label: texts.codeLabel,
        value: '',
        attributes: html`inputmode="numeric" autocomplete="one-time-code"`
      }
      return html`<form method="post" action="${pageUrl}">
          <h2>${texts.codeHeading}</h2>
          <p>${texts.formatCodeSent(state.address)}</p>
          <input type="hidden" name="address" value="${state.address}" />
          ${renderField(field, formatError(state, texts))}
          <label class="confirmation"
            ><input type="checkbox" required />${texts.confirmation}</label
          >
          <button class="destructive">${texts.deleteAccount}</button>
        </form>
        ${restartLink}`
    }
    case 'deleted':
      return html`<h2 class="success">${texts.deletedHeading}</h2>
        <p>${texts.formatDeleted(state.address)}</p>`
    case 'notFound':
      return html`<h2>${texts.notFoundHeading}</h2>
        <p>${texts.formatNotFound(state.address)}</p>
        ${restartLink}`
  }
}

function renderField({ name, label, value, attributes }: Field, error?: string): Html {
  const errorAttributes = error && html`aria-invalid="true" aria-describedby="error" autofocus`
  return html`<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${value}" required ${attributes} ${errorAttributes} />
    ${error && html`<p id="error" class="error" role="alert">${error}</p>`}`
}

function formatError({ error }: DeletionState, texts: DeletionTexts): string | undefined {
  if (!error) return undefined
  if (error.reason !== 'rateLimited') return texts.errors[error.reason]
  return texts.formatRateLimited(Math.ceil(error.retryAfterSeconds / 60))
}
