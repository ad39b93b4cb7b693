import { act, render, screen } from '@testing-library/react-native';
import { Toasts } from '../../src/components/ui/toasts';
import { showToast } from '../../src/libs/toast';
import { DeviceProvider } from '../../src/providers/device.provider';
import { createMemoryDevice } from '../helpers/memory-device';

jest.useFakeTimers();

function renderToasts({ hasScreenReader }) {
  const device = createMemoryDevice('');
  device.screenReader.isEnabled.set(hasScreenReader);
  const announce = jest.spyOn(device.screenReader, 'announce');
  render(
    <DeviceProvider value={device}>
      <Toasts />
    </DeviceProvider>,
  );
  return { announce };
}

function showUndoToast() {
  act(() => showToast('Rejected', { label: 'Undo', onPress: () => {} }));
}

test('the action is the only accessible view, so VoiceOver can focus it', () => {
  renderToasts({ hasScreenReader: true });
  showUndoToast();
  const accessibleViews = screen.root.findAll(
    node => node.type === 'View' && node.props.accessible,
  );
  expect(accessibleViews.map(view => view.props.role)).toEqual(['button']);
});

test('announces a toast with its action', () => {
  const { announce } = renderToasts({ hasScreenReader: true });
  showUndoToast();
  expect(announce.mock.calls).toEqual([
    ['Rejected. Undo is at the top of the screen.'],
  ]);
});

test('announces a repeated message again', () => {
  const { announce } = renderToasts({ hasScreenReader: true });
  act(() => showToast('Copied'));
  act(() => showToast('Copied'));
  expect(announce.mock.calls).toEqual([['Copied'], ['Copied']]);
});

test.each([
  { hasScreenReader: false, durationMs: 6_000 },
  { hasScreenReader: true, durationMs: 30_000 },
])(
  'shows an action for $durationMs ms when hasScreenReader is $hasScreenReader',
  ({ hasScreenReader, durationMs }) => {
    renderToasts({ hasScreenReader });
    showUndoToast();
    act(() => jest.advanceTimersByTime(durationMs - 1));
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Undo')).toBeNull();
  },
);
