import '@/i18n';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

function NestedSheets() {
  const [isInnerOpen, setIsInnerOpen] = useState(true);
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Outer" onClose={jest.fn()}>
        {isInnerOpen && <Sheet title="Inner" onClose={() => setIsInnerOpen(false)} />}
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

describe('a sheet inside another', () => {
  beforeEach(() => renderAsync(<NestedSheets />));

  it('presents no second Modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides the outer sheet', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Inner');
  });

  it('returns to the outer sheet on the Android back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByRole('heading')).toHaveTextContent('Outer');
  });
});
