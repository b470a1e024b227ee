import { MAX_NAME_LENGTH, portfolioSchema } from '@crypto-news/core/portfolio/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';

const resolver = zodResolver(portfolioSchema.pick({ name: true }));

interface FormProps {
  name?: string;
  /** Gives false if saving failed, and the sheet then stays open. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function NameSheet({
  isOpen,
  title,
  ...form
}: FormProps & { isOpen: boolean; title: string }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}

function NameForm({ name = '', onSave, onClose }: FormProps) {
  const { t } = useTranslation(['portfolio', 'common']);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const { value, onChange } = field;
  const save = handleSubmit(async (values) => (await onSave(values.name)) && onClose());
  return (
    <>
      <Field
        label={t('name.label')}
        placeholder={t('name.example')}
        autoFocus
        returnKeyType="done"
        value={value}
        error={fieldState.error && t('name.fault', { most: MAX_NAME_LENGTH })}
        onChangeText={onChange}
        onSubmitEditing={() => formState.isSubmitting || save()}
      />
      <Button label={t('common:save')} isBusy={formState.isSubmitting} onPress={() => save()} />
    </>
  );
}
