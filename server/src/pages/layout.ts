import { PAGE_PATHS, type Language } from '@keyhako/core'
import type { FastifyReply } from 'fastify'
import { html, type Html } from './html'
import type { Operator } from './operator'
import { PAGE_STYLES } from './styles'
import { PAGE_TEXTS } from './texts'
import type { PageName, Section } from './texts/page-texts'

const PAGE_NAMES = Object.keys(PAGE_PATHS) as PageName[]

interface Page {
  name: PageName
  language: Language
  operator: Operator
  /** Shown between the page's summary and its sections. */
  content?: Html
}

/** Relative, so that links also work behind a proxy that adds a path prefix. */
export function getPageUrl(name: PageName, language: Language): string {
  return `.${PAGE_PATHS[name]}?lang=${language}`
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(renderPage(page).markup)
}

function renderPage({ name, language, operator, content }: Page): Html {
  const texts = PAGE_TEXTS[language]
  const { title, summary, sections } = texts.pages[name]
  const otherLanguage = language === 'en' ? 'ja' : 'en'
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Keyhako</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          <strong>Keyhako</strong>
          <a lang="${otherLanguage}" href="${getPageUrl(name, otherLanguage)}">
            ${PAGE_TEXTS[otherLanguage].languageName}
          </a>
        </header>
        <main>
          <h1>${title}</h1>
          <p class="summary">${summary}</p>
          ${content} ${sections.map(renderSection)}
          ${renderOperator(operator, texts.operatorHeading)}
        </main>
        <footer>
          <nav>${PAGE_NAMES.map((linkedName) => renderPageLink(linkedName, language, name))}</nav>
        </footer>
      </body>
    </html>`
}

function renderSection({ heading, paragraphs }: Section): Html {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`
}

function renderOperator({ name, email }: Operator, heading: string): Html | undefined {
  if (!name && !email) return undefined
  return html`<h2>${heading}</h2>
    ${name && html`<p>${name}</p>`} ${email && html`<p><a href="mailto:${email}">${email}</a></p>`}`
}

function renderPageLink(name: PageName, language: Language, currentName: PageName): Html {
  const ariaCurrent = name === currentName ? 'page' : 'false'
  return html`<a href="${getPageUrl(name, language)}" aria-current="${ariaCurrent}">
    ${PAGE_TEXTS[language].pages[name].title}
  </a>`
}
