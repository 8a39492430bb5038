import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { html, type Html } from '@/i18n/html';
import { getOrigin } from '@/questions/links';
import type { LinkedQuestion } from '@/questions/queries';

import { formatStartsAt } from '../format';
import type { Appointment } from '../repository';

/** A large-type document, with lines for handwriting under each question that has no answer. */
export function renderQuestionList(appointment: Appointment, items: LinkedQuestion[]): string {
  const { title, startsAt, location, clinician } = appointment;
  const heading = t('appointments:print.heading', { title });
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${heading}</title>
        <style>
          @page {
            margin: 16mm;
          }
          body {
            font:
              14pt/1.4 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0 0 4pt;
            font-size: 22pt;
          }
          p {
            margin: 0;
          }
          li {
            margin-top: 20pt;
            break-inside: avoid;
          }
          li::marker,
          .question {
            font-size: 16pt;
            font-weight: 600;
          }
          .question,
          .answer {
            white-space: pre-wrap;
          }
          .detail {
            color: #444;
          }
          .line {
            height: 28pt;
            border-bottom: 1px solid #888;
          }
        </style>
      </head>
      <body>
        <h1>${heading}</h1>
        <p class="detail">${formatStartsAt(startsAt)}</p>
        <p class="detail">${joinDetails(location, clinician)}</p>
        <ol>
          ${items.map(renderQuestion)}
        </ol>
      </body>
    </html>`.toString();
}

function renderQuestion(item: LinkedQuestion): Html {
  const { text, answer } = item.question;
  const origin = getOrigin(item);
  const blankLine = html`<div class="line"></div>`;
  return html`<li>
    <p class="question">${text}</p>
    ${origin && html`<p class="detail">${t('questions:from', { title: origin.title })}</p>`}
    ${answer ? html`<p class="answer">${answer}</p>` : [blankLine, blankLine]}
  </li>`;
}
