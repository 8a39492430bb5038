import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { WrapRow } from '@/components/Layout';

/** Buttons that share the width, and stack when their labels need more. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <WrapRow>
      {buttons.map((button) => (
        <View key={button.label} style={styles.cell}>
          <Button {...button} />
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
