import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createBusinessApi } from './support/businessApi';
import { pressButton, renderApp } from './support/renderApp';

const CONTRACT = {
  id: '7b1f7f0e-3a0c-4a54-9f43-0d6a1c2b3e4f',
  title: '業務委託契約書',
  status: 'sent',
  keyTerms: [],
  body: '本文',
  textHash: 'hash',
  senderBusinessName: 'やまだ軽運送',
  counterpartyName: '',
  counterpartyEmail: 'driver@example.com',
  sender: null,
  senderSignatureImage: null,
  signer: null,
  signatureImage: null,
  declineReason: '',
  sentAt: null,
  signedAt: null,
  declinedAt: null,
  withdrawnAt: null,
};

/** Opens the pad at half the size of `SIGNATURE_BOX`, and returns the handler of the sign route. */
async function renderSignaturePad() {
  const backend = createBusinessApi();
  const handleSign = jest.fn(() => CONTRACT);
  backend.api.handleRoute(receivedContractRoutes.get, () => CONTRACT);
  backend.api.handleRoute(receivedContractRoutes.sign, handleSign);
  await renderApp(`received-contracts/${CONTRACT.id}/sign`, backend);
  const pad = await screen.findByLabelText('署名欄');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
  return handleSign;
}

function drawStroke(start, end) {
  return act(() =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

it('submits every stroke, scaled and clamped to the signature box', async () => {
  const handleSign = await renderSignaturePad();
  await drawStroke({ x: 10, y: 10 }, { x: 100, y: 50 });
  await drawStroke({ x: 200, y: 100 }, { x: 400, y: -20 });
  await pressButton('同意して署名する');
  await screen.findByText('契約を締結しました');
  expect(handleSign.mock.calls[0][0].body.signatureImage).toBe('M20 20L20 20L200 100M400 200L400 200L600 0');
});

it('does not submit a tap as a signature', async () => {
  const handleSign = await renderSignaturePad();
  await drawStroke({ x: 10, y: 10 }, { x: 11, y: 10 });
  await pressButton('同意して署名する');
  expect(await screen.findByText('枠の中に名前を書いてください')).toBeOnTheScreen();
  expect(handleSign).not.toHaveBeenCalled();
});
