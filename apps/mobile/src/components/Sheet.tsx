import { DialogHost } from './DialogHost';
import { confirm } from './dialogs';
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
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (discard) onClose();
  }

  return (
    <SheetFrame
      {...frame}
      onClose={() => (dirty ? void askThenClose() : onClose())}
      overlay={
        <>
          <NoticeHost />
          <DialogHost />
        </>
      }
    />
  );
}
