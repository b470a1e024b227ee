import { AD_TEXT_LIMITS } from '@crypto-news/core/api/ads';
import { CATEGORY_IDS } from '@crypto-news/core/api/articles';
import { Heading } from '../../../admin/parts';
import type { Form } from '../form';
import { campaignPath, CAMPAIGNS_PATH } from '../paths';
import { categoryName } from '../wording';
import { fieldsOf } from './fields';

const LABELS = {
  name: 'Name',
  sponsor: 'Sponsor',
  isFinancial: 'This is a financial promotion',
  startsAt: 'Start (UTC)',
  endsAt: 'End (UTC)',
  goalViews: 'Goal of views',
  categoryIds: 'Feed categories',
  priority: 'Priority',
  weight: 'Weight',
  dailyCap: 'Daily cap',
  totalCap: 'Total cap',
};

export function CampaignEditor({ id, form, isNew }: { id: string; form: Form; isNew: boolean }) {
  const { Field, Choice, Faults } = fieldsOf(form, LABELS);
  return (
    <form class="stack" method="post" action={campaignPath(id)}>
      <Heading title={isNew ? 'New campaign' : 'Edit campaign'} />
      <Faults />
      <section class="card stack">
        <h2>Whose it is</h2>
        <div class="columns">
          <Field name="name" hint="Only staff see it." />
          <Field
            name="sponsor"
            hint={`On top of each card. Up to ${AD_TEXT_LIMITS.sponsor} characters.`}
          />
        </div>
        <div class="field">
          <Choice name="isFinancial" />
          <small>
            It then shows only while every running ad has a risk warning, and never beside an
            important story.
          </small>
        </div>
      </section>
      <section class="card stack">
        <h2>When it runs</h2>
        <div class="columns">
          <Field name="startsAt" type="datetime-local" hint="Empty: as soon as you start it." />
          <Field name="endsAt" type="datetime-local" hint="Empty: until you pause it." />
          <Field
            name="goalViews"
            type="numeric"
            hint="Optional. Spread evenly between the dates."
          />
        </div>
      </section>
      <section class="card stack">
        <h2>Where and how often</h2>
        <fieldset id="categoryIds" class="field">
          <legend>{LABELS.categoryIds}</legend>
          <div>
            {CATEGORY_IDS.map((categoryId) => (
              <Choice name="categoryIds" value={categoryId} label={categoryName(categoryId)} />
            ))}
          </div>
          <small>None ticked: every feed. Ticked: only under those chips of the feed.</small>
        </fieldset>
        <div class="columns">
          <Field name="priority" type="numeric" hint="0 to 10. The highest takes the slot." />
          <Field name="weight" type="numeric" hint="Its share among equal priorities." />
          <Field name="dailyCap" type="numeric" hint="Per phone in 24 hours. Empty: no cap." />
          <Field name="totalCap" type="numeric" hint="Per phone in all. Empty: no cap." />
        </div>
      </section>
      <div class="row">
        <button>Save campaign</button>
        <a class="button quiet" href={isNew ? CAMPAIGNS_PATH : campaignPath(id)}>
          Cancel
        </a>
      </div>
    </form>
  );
}
