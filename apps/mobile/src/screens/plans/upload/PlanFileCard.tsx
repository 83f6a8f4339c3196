import { planProblems } from '@emberseal/domain/plans/planDetails';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { PlanFile, PlanFiles } from '../../../application/plans/usePlanFiles';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Loading } from '../../../components/Loading';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { radius, space } from '../../../theme/scale';
import { useTheme } from '../../../theme/useTheme';
import { PageControls } from './PageControls';

export function PlanFileCard({ picked, file }: Readonly<{ picked: PlanFiles; file: PlanFile }>) {
  const { tints } = useTheme();
  const { id, source, preview } = file;
  const problems = planProblems(file);
  return (
    <View role="group" aria-label={source.name}>
      <Card gap="small" style={styles.card}>
        <Row style={styles.heading}>
          <Text grow variant="strong" heading={2} numberOfLines={2}>
            {source.name}
          </Text>
          <IconButton
            icon="close"
            label={`Leave out ${source.name}`}
            onPress={() => picked.remove(id)}
          />
        </Row>
        <View style={[styles.preview, { backgroundColor: tints.neutral }]}>
          {preview ? (
            <Image
              accessibilityLabel="Preview"
              source={{ uri: preview.uri }}
              contentFit="contain"
              cachePolicy="none"
              style={styles.picture}
            />
          ) : (
            <Loading label="Drawing the preview" />
          )}
        </View>
        <PageControls picked={picked} file={file} />
        <Row wrap align="flex-start" gap="medium">
          <TextField
            grow
            required
            label="Plan name"
            value={file.name}
            error={problems.name ?? undefined}
            onChangeText={(name) => picked.rename(id, { name })}
          />
          <TextField
            grow
            label="Level"
            value={file.level}
            error={problems.level ?? undefined}
            onChangeText={(level) => picked.rename(id, { level })}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.small },
  heading: { marginRight: -space.medium },
  preview: {
    width: '100%',
    aspectRatio: 1.4,
    maxHeight: 340,
    padding: space.small,
    borderRadius: radius.field,
  },
  picture: { flex: 1 },
});
