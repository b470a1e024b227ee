import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radius, shadow, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useFollowUp } from './useFollowUp';

interface Props {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called for either answer. */
  onClose: () => void;
  /** The one given at the press runs once the dialog has gone, so keep the dialog mounted. */
  onConfirm: () => void;
}

export function ConfirmDialog(props: Props) {
  const { isOpen, title, message, confirmLabel, cancelLabel, onClose, onConfirm } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeThen, onClosed } = useFollowUp(onClose);
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose} onClosed={onClosed}>
      <View style={styles.centre}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message && <Text tone="muted">{message}</Text>}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={onClose}
              style={styles.button}
            />
            <Button
              variant={props.isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => closeThen(onConfirm)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.overlay,
  },
  content: { padding: space.xl, gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.lg },
}));
