import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { ServicesContext } from '@/shared/hooks/useServices';
import { UserIdContext } from '@/shared/hooks/useUserId';
import { InterfaceProvider } from '@/shared/providers/InterfaceProvider';
import { callFunction } from '@/shared/services/call.service';
import type { FirebaseClient } from '@/shared/services/firebase.service';

import { BrokerCallbackScreen } from '../screens/BrokerCallbackScreen';
import { LinkBrokerScreen } from '../screens/LinkBrokerScreen';

jest.mock('@/shared/services/call.service', () => ({
  callFunction: jest.fn(async (_functions, { name }) =>
    name === 'listBrokers' ? { brokers: ['kite'], hasOperatorFeed: true } : { broker: 'kite' },
  ),
}));
jest.mock('@/shared/hooks/useLiveDocument', () => ({ useLiveDocument: () => ({ data: null }) }));

function QuantityScreen() {
  const [quantity, setQuantity] = useState('');
  return <TextInput aria-label="Quantity" value={quantity} onChangeText={setQuantity} />;
}

async function navigateTo(path: string) {
  await act(async () => router.navigate(path));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  jest.mocked(callFunction).mockClear();
  const services = { firebase: {} as FirebaseClient, clock: Date };
  const queryClient = new QueryClient();
  renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <UserIdContext value="testUser">
            <InterfaceProvider>
              <Stack />
            </InterfaceProvider>
          </UserIdContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
    index: QuantityScreen,
    'link-broker': () => <LinkBrokerScreen />,
    'broker-callback': () => <BrokerCallbackScreen />,
  });
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '25');
  await navigateTo('/link-broker');
});

test('a deep link over Broker Link sends its code once', async () => {
  await navigateTo('/broker-callback?state=abc&code=xyz');

  const callbackCalls = jest
    .mocked(callFunction)
    .mock.calls.filter(([, contract]) => contract.name === 'brokerCallback');
  expect(callbackCalls.map(([, , input]) => input)).toEqual([{ state: 'abc', code: 'xyz' }]);
});

test('linking returns to the screen beneath, as the user left it', async () => {
  expect(screen.queryByLabelText('Quantity')).toBeNull();

  await navigateTo('/broker-callback?state=abc&code=xyz');

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('25');
});

test('a reply without a code says that nothing was linked', async () => {
  await navigateTo('/broker-callback?state=abc');

  expect(await screen.findByText(/nothing was linked/)).toBeOnTheScreen();
});
