import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TallSheet } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

const SECTIONS = [
  {
    title: 'Your journal',
    body: 'It’s stored on this device. The app has no ads, no analytics and no tracking.',
  },
  {
    title: 'Your account',
    body: 'If you sign in, we keep the identifier, name and email address that Apple shares, with your subscription and the codes you redeem. We email you only receipts and account notices. Apple handles payment, so we never see your card.',
  },
  {
    title: 'Cloud sync',
    body: 'Your journal is encrypted on this device before it’s uploaded. We can see how much you store and when you sync, but we can’t read it or recover your passphrase.',
  },
  {
    title: 'Hand analysis and voice review',
    body: 'The hand or transcript goes to our server, which answers and keeps no copy. Audio stays on this device. A hand goes to an outside AI provider only if you allow it.',
  },
  {
    title: 'Server logs',
    body: 'We log the time and IP address of each request, to keep the service running and limit abuse.',
  },
  {
    title: 'Deleting your account',
    body: 'Delete it at any time in Settings. That removes your details and cloud data. We keep Apple’s purchase records, no longer linked to your account, so that a subscription can be restored.',
  },
];

export function PrivacySheet(): ReactNode {
  return (
    <TallSheet title="Privacy">
      {SECTIONS.map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingBottom: spacing.sm },
});
