import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { coatsOf, type Mark } from '@emberseal/domain/media/marks';
import type { Size } from '@emberseal/domain/plans/model';

import { fontFamily } from '../../theme/scale';

type Props = Readonly<{ marks: readonly Mark[]; photo: Size }>;

/** Fills its parent, which has the photo's proportions. */
export function MarksLayer({ marks, photo }: Props) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${photo.width} ${photo.height}`}
      style={StyleSheet.absoluteFill}
    >
      {coatsOf(marks, photo).map((coat, index) => {
        const pen = {
          stroke: coat.colour,
          strokeWidth: coat.width,
          strokeLinecap: 'round',
          strokeLinejoin: 'round',
        } as const;
        return 'path' in coat ? (
          <Path key={index} {...pen} d={coat.path} fill="none" />
        ) : (
          <Text
            key={index}
            {...pen}
            x={coat.x}
            y={coat.y}
            fill={coat.colour}
            fontFamily={fontFamily.bold}
            fontSize={coat.size}
            textAnchor="middle"
          >
            {coat.text}
          </Text>
        );
      })}
    </Svg>
  );
}
