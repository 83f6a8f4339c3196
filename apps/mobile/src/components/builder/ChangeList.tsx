import { Icon } from '../Icon';
import { Row } from '../Row';
import { SomeOf } from '../SomeOf';
import { Stack } from '../Stack';
import { Text } from '../Text';

export function ChangeList({ changes }: Readonly<{ changes: readonly string[] }>) {
  return (
    <Stack gap="tiny">
      <SomeOf list={[...changes.entries()]}>
        {([index, change]) => (
          <Row key={index} gap="tiny" align="flex-start">
            <Icon name="circle-small" tone="muted" />
            <Text grow>{change}</Text>
          </Row>
        )}
      </SomeOf>
    </Stack>
  );
}
