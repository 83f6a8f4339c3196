import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../../components/ButtonRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../theme/useIsWide';

type Props = Readonly<{
  title: string;
  message: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** Its buttons. */
  children: ReactNode;
}>;

/** What lies under the plan: a line about what is going on, and the next steps. */
export function Bar({ title, message, leading, trailing, children }: Props) {
  const wide = useIsWide();
  return (
    <>
      <Row gap="medium" style={styles.line}>
        {leading}
        <Stack grow gap="none" aria-live="polite">
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {message}
          </Text>
        </Stack>
        {trailing}
        {wide && children}
      </Row>
      {!wide && <ButtonRow>{children}</ButtonRow>}
    </>
  );
}

// Every bar is as tall as the next, so that the plan stays still when one replaces another.
const styles = StyleSheet.create({ line: { minHeight: 58 } });
