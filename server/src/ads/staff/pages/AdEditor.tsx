import { AD_SCREENS } from '@crypto-news/core/ads/link';
import { AD_TEXT_LIMITS } from '@crypto-news/core/api/ads';
import { languageSchema } from '@crypto-news/core/api/common';
import { Heading, Notice } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import type { Form } from '../form';
import { IMAGE, IMAGE_TYPES } from '../images';
import { adPath, campaignPath } from '../paths';
import { LANGUAGE_NAMES } from '../wording';
import { fieldsOf } from './fields';
import { Previews } from './Preview';

const LABELS = {
  language: 'Language',
  title: 'Title',
  body: 'Body',
  button: 'Button',
  link: 'Link',
  riskWarning: 'Risk warning',
  image: 'Image',
  removesImage: 'Remove the image',
};

const LINK_HINT = `An https address, or ${AD_SCREENS.map((screen) => `app:${screen}`).join(', ')}.`;
const IMAGE_HINT = `Optional. JPEG, PNG or WebP up to ${IMAGE.megabytes} MB, cropped to ${IMAGE.width} × ${IMAGE.height}.`;
const upTo = (field: keyof typeof AD_TEXT_LIMITS) => `Up to ${AD_TEXT_LIMITS[field]} characters.`;

interface Props {
  campaign: Campaign;
  id: string;
  form: Form;
  isNew: boolean;
}

export function AdEditor({ campaign, id, form, isNew }: Props) {
  const { Field, Choice, Faults } = fieldsOf(
    { ...form, values: { ...form.values, removesImage: '' } },
    LABELS,
  );
  const typed = (name: string) => String(form.values[name] ?? '');
  const ad = {
    language: languageSchema.catch('en').parse(typed('language')),
    title: typed('title') || LABELS.title,
    body: typed('body') || LABELS.body,
    button: typed('button') || LABELS.button,
    riskWarning: typed('riskWarning'),
    imageId: typed('imageId'),
  };
  const need = campaign.isFinancial ? 'Needed, in the ad’s language' : 'Optional';
  return (
    <>
      <a href={campaignPath(campaign.id)}>
        <bdi>{campaign.name}</bdi>
      </a>
      <Heading title={isNew ? 'New ad' : `Edit ${LANGUAGE_NAMES[ad.language]} ad`} />
      <Faults />
      {typed('intent') === 'preview' && Object.keys(form.faults).length === 0 && (
        <Notice tone="warning">This is a preview. The ad is not saved yet.</Notice>
      )}
      <div class="editor">
        <form
          class="card stack"
          method="post"
          action={adPath(campaign.id, id)}
          enctype="multipart/form-data"
        >
          {isNew && <Field name="language" options={LANGUAGE_NAMES} />}
          <Field name="title" hint={upTo('title')} />
          <Field name="body" type="long" hint={upTo('body')} />
          <Field name="button" hint={upTo('button')} />
          <Field name="link" hint={LINK_HINT} />
          <Field
            name="riskWarning"
            type="long"
            hint={`${need}. Always shown whole. ${upTo('riskWarning')}`}
          />
          <input type="hidden" name="imageId" value={ad.imageId} />
          <Field name="image" type="file" accept={IMAGE_TYPES.join()} hint={IMAGE_HINT} />
          {ad.imageId && <Choice name="removesImage" />}
          <div class="row">
            <button class="quiet" name="intent" value="preview">
              Preview
            </button>
            <button>Save ad</button>
          </div>
        </form>
        <Previews sponsor={campaign.sponsor} ad={ad} />
      </div>
    </>
  );
}
