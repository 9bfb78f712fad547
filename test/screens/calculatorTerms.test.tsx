import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDeviceState } from '../../src/utils/storage/deviceState';
import { openLink, pressButton } from './openLink';

jest.useFakeTimers();

async function readStoredSettings() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  return (await openDeviceState(AsyncStorage)).calculatorStore.getState();
}

describe('a cost typed in EUR, while the viewer uses ZAR', () => {
  const EUR_COSTS = { costCurrency: 'EUR', deductionTexts: { logisticsPerUnit: '100' } };

  beforeEach(async () => {
    await AsyncStorage.clear();
    (await openDeviceState(AsyncStorage)).calculatorStore.setState(EUR_COSTS);
    await openLink('calculator');
    await pressButton(/^Refiner's terms/);
  });

  test('stays stored when a unit changes', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'lb' }));
    expect(await readStoredSettings()).toMatchObject({ ...EUR_COSTS, weightUnit: 'lb' });
  });

  test('stays stored when a percentage changes', async () => {
    fireEvent.changeText(screen.getByLabelText('Moisture, %'), '2');
    expect(await readStoredSettings()).toMatchObject({
      costCurrency: 'EUR',
      deductionTexts: { logisticsPerUnit: '100', moisturePct: '2' },
    });
  });

  test('is replaced, and not relabelled, when a cost is typed in USD', async () => {
    fireEvent.changeText(screen.getByLabelText('Recycling, US$/kg'), '3');
    const { costCurrency, deductionTexts } = await readStoredSettings();
    expect([costCurrency, deductionTexts]).toEqual(['USD', { recyclingCostPerKg: '3' }]);
  });
});
