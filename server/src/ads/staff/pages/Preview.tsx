import type { Language } from '@crypto-news/core/api/common';
import type { AdRow } from '../../tables';

const AD_LABELS: Record<Language, string> = {
  en: 'Ad',
  ru: 'Реклама',
  de: 'Anzeige',
  es: 'Anuncio',
  ar: 'إعلان',
};

interface Props {
  sponsor: string;
  ad: Pick<AdRow, 'language' | 'title' | 'body' | 'button' | 'riskWarning' | 'imageId'>;
}

export const Preview = ({ sponsor, ad, dir }: Props & { dir?: 'ltr' | 'rtl' }) => (
  <div class="ad" lang={ad.language} dir={dir ?? (ad.language === 'ar' ? 'rtl' : 'ltr')}>
    <p class="ad-top">
      <span class="ad-label">{AD_LABELS[ad.language]}</span> <bdi>{sponsor}</bdi>
    </p>
    {ad.imageId && <img src={`/ads/images/${ad.imageId}`} alt="The ad’s picture" />}
    <strong>
      <bdi>{ad.title}</bdi>
    </strong>
    <p class="muted">
      <bdi>{ad.body}</bdi>
    </p>
    {ad.riskWarning && (
      <p class="ad-warning">
        <bdi>{ad.riskWarning}</bdi>
      </p>
    )}
    <bdi class="ad-button">{ad.button}</bdi>
  </div>
);

const DIRECTIONS = { ltr: 'left to right', rtl: 'right to left' };

export const Previews = (props: Props) => (
  <section class="columns previews" aria-label="Preview">
    {(['ltr', 'rtl'] as const).flatMap((dir) =>
      ['Light', 'Dark'].map((theme) => (
        <figure class={`stack ${theme.toLowerCase()}`}>
          <figcaption>
            <small>{`${theme}, ${DIRECTIONS[dir]}`}</small>
          </figcaption>
          <Preview {...props} dir={dir} />
        </figure>
      )),
    )}
  </section>
);
