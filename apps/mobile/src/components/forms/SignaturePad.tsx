import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { Stroke } from '@emberseal/domain/forms/filling/signatures';

export type SignaturePadProps = Readonly<{
  ink: string;
  paper: string;
  /** Given everything drawn so far, each time the pen lifts. */
  onStrokes: (strokes: readonly Stroke[]) => void;
}>;

export function SignaturePad({ ink, paper, onStrokes }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      penColor={ink}
      backgroundColor={paper}
      nestedScrollEnabled
      webStyle={`.m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; bottom: 0; background: ${paper} }
        .m-signature-pad--footer { display: none }`}
      onEnd={() => canvas.current?.getData()}
      onGetData={(json) => onStrokes(JSON.parse(json))}
    />
  );
}
