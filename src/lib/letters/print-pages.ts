/** The printed pages of a letter and of a book. `html` keeps whatever users typed as text. */
import type { Letter, PaperId, SentCheer } from '../api/letters';
import { formatDotted } from '../dates/format';
import { type Html, html } from '../text/html';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { HEADING, paperOf } from './papers';
import { COUNTED, spanOf, type Volume } from './volumes';
import { dayWritten, letterTitle, paperWords, postmarkOf } from './words';

/** Who prints, and whom the conversation is with. */
export interface Pair {
  ownName: string;
  otherName: string;
  language: Language;
}

function headingOf(paper: PaperId): Html {
  const shapes = paperOf(paper).heading.map(
    ({ d, fill, stroke = 'none', transform }) =>
      html`<path d="${d}" fill="${fill}" stroke="${stroke}" transform="${transform}" />`
  );
  return html`<svg viewBox="0 0 ${HEADING.width} ${HEADING.height}">${shapes}</svg>`;
}

/** `편지 37통 · 사진 12장` */
export function contentsOf(volume: Volume, language: Language): string {
  const t = translator(paperWords, language);
  return COUNTED.filter((what) => volume[what])
    .map((what) => t(what, { count: volume[what] }))
    .join(' · ');
}

export function coverPage(pair: Pair, volume: Volume, volumes: number): Html {
  const t = translator(paperWords, pair.language);
  return html`<div class="cover">
    ${headingOf('sprig')}
    <div>
      <h1>${t('book')}</h1>
      ${volumes > 1 && html`<p>${t('volume', { number: volume.number })}</p>`}
      <hr />
      <p>${pair.ownName} · ${pair.otherName}</p>
      <small>${spanOf(volume)}</small>
      <small>${contentsOf(volume, pair.language)}</small>
    </div>
    <small>${t('maker')}</small>
  </div>`;
}

/** `uris` are those of its photos, null for one that could not be had. */
export function letterPages(pair: Pair, letter: Letter, uris: (string | null)[]): Html {
  const { ownName, otherName, language } = pair;
  const t = translator(paperWords, language);
  const [from, to] = letter.mine ? [ownName, otherName] : [otherName, ownName];
  const photos = letter.photos.map(
    ({ ratio }, index) =>
      html`<figure style="flex: ${ratio * 100}">
        ${uris[index] ? html`<img alt="" src="${uris[index]}" />` : html`<small>${t('noPhoto')}</small>`}
      </figure>`
  );
  return html`<article>
    ${headingOf(letter.paper)}
    <header>
      <h2>${letterTitle(t, letter.number)}</h2>
      <small>${postmarkOf(letter)}</small>
    </header>
    <p>${t('to', { name: to })}</p>
    <p class="text">${letter.text}</p>
    <p class="from">${t('from', { name: from })}</p>
    ${photos.length > 0 && html`<div class="photos">${photos}</div>`}
  </article>`;
}

export function cheerLine(pair: Pair, cheer: SentCheer, stickerName: string): Html {
  const name = cheer.mine ? pair.ownName : pair.otherName;
  return html`<div class="cheer">
    <p><i>${stickerName}</i> ${cheer.text}</p>
    <small>${name} · ${formatDotted(dayWritten(cheer))}</small>
  </div>`;
}
