import type { ReactNode } from 'react';

import { ButtonRow } from '../../../components/ButtonRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../theme/useIsWide';

type Props = Readonly<{
  title?: string;
  message: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Its buttons. */
  children: ReactNode;
}>;

/** What lies under the plan: a line about what is going on, and the next steps. */
export function Bar({ title, message, leading, trailing, children }: Props) {
  const wide = useIsWide();
  return (
    <>
      <Row gap="medium">
        {leading}
        <Stack grow gap="none" aria-live="polite">
          {title ? (
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="small"
            tone="muted"
            numberOfLines={2}
            align={title || wide ? undefined : 'center'}
          >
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
