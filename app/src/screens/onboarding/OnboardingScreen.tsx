import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/Screen';
import { askPermission } from '../../notifications/permission';
import { space } from '../../theme/metrics';
import { StepDots } from './StepDots';
import { StepIntro } from './StepIntro';
import { STEPS } from './steps';

/** Each choice is saved as it is made, so skipping or a reload for Arabic loses none. */
export function OnboardingScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('onboarding');
  const [index, setIndex] = useState(0);
  const [isAsking, setAsking] = useState(false);
  const { name, icon, Choices } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  }, [index]);

  async function allowNotifications() {
    setAsking(true);
    await askPermission();
    onDone();
  }

  const header = (
    <View style={styles.header}>
      <StepDots index={index} count={STEPS.length} />
      <Button label={t(isLast ? 'notNow' : 'skip')} variant="quiet" isCompact onPress={onDone} />
    </View>
  );
  const footer = (
    <View style={styles.buttons}>
      {index > 0 && (
        <Button
          label={t('back', { ns: 'common' })}
          variant="secondary"
          onPress={() => setIndex(index - 1)}
          style={styles.back}
        />
      )}
      <Button
        label={t(isLast ? 'allow' : 'next')}
        variant={isLast ? 'success' : 'primary'}
        isBusy={isAsking}
        onPress={isLast ? allowNotifications : () => setIndex(index + 1)}
        style={styles.next}
      />
    </View>
  );
  return (
    // The key starts each step scrolled to its top.
    <ScreenFrame key={name} header={header} footer={footer}>
      <StepIntro icon={icon} title={t(`${name}.title`)} message={t(`${name}.message`)} />
      <Choices />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  back: { flexGrow: 1 },
  next: { flexGrow: 4, flexShrink: 1 },
});
