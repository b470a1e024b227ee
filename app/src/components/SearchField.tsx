import { MAX_QUERY_LENGTH } from '@crypto-news/core/api/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  /** Spoken, and shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, style, ...input }: Props) {
  const { t } = useTranslation();
  const clear = () => input.onChangeText('');
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} />}
      trailing={
        input.value !== '' && (
          <IconButton
            icon={X}
            size={16}
            label={t('clearSearch')}
            onPress={clear}
            style={styles.x}
          />
        )
      }
      {...input}
      style={[styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.button },
  x: { marginEnd: -space.md },
});
