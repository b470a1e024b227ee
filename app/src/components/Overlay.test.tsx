import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { navigationRef } from '../navigation/routes';
import { renderScreens } from '../testing/renderScreens';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { useCovers } from './covers';
import { useDiscardGuard } from './useDiscardGuard';

const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());

test('a sheet covers the screen, and its action runs once it has gone', async () => {
  const onPress = jest.fn();
  function Home() {
    const [isOpen, setOpen] = useState(true);
    const actions = [{ label: 'Edit', onPress }];
    return (
      <ActionSheet isOpen={isOpen} title="Trade" actions={actions} onClose={() => setOpen(false)} />
    );
  }
  await renderScreens({ Home });
  expect(useCovers.getState().ids).toHaveLength(1);

  await press('Edit');
  expect(onPress).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(useCovers.getState().ids).toEqual([]);
});

describe('a form with unsaved input', () => {
  function Form() {
    const { dialog, leave } = useDiscardGuard(true);
    return (
      <>
        <Button label="Save" onPress={leave} />
        {dialog}
      </>
    );
  }
  const route = () => navigationRef.getCurrentRoute().name;

  beforeEach(async () => {
    await renderScreens({ Home: () => null, Form });
    await act(() => navigationRef.navigate('Form'));
  });

  test('is left only after a yes', async () => {
    await act(() => navigationRef.goBack());
    await press('Keep editing');
    expect(route()).toBe('Form');
    await act(() => navigationRef.goBack());
    await press('Discard');
    expect(route()).toBe('Home');
  });

  test('is left without a question once saved', async () => {
    await press('Save');
    expect(route()).toBe('Home');
  });
});
