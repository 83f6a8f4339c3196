import { DialogHost } from './DialogHost';
import { confirmDiscard } from './dialogs';
import { NoticeHost } from './NoticeHost';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

type Props = SheetFrameProps &
  Readonly<{
    /** Holds typing that closing would lose, so closing asks first. */
    dirty?: boolean;
  }>;

/** A bottom sheet on a phone and a centred dialog at a desk. */
export function Sheet({ dirty, onClose, ...frame }: Props) {
  async function askThenClose() {
    if (await confirmDiscard()) onClose();
  }

  return (
    <SheetFrame
      {...frame}
      onClose={() => (dirty ? void askThenClose() : onClose())}
      overlay={
        <>
          <NoticeHost atTop />
          <DialogHost />
        </>
      }
    />
  );
}
