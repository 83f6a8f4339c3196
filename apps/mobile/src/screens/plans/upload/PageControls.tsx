import type { PlanFile, PlanFiles } from '../../../application/plans/usePlanFiles';
import { Button } from '../../../components/Button';
import { PageStepper } from '../../../components/plans/PageStepper';
import { Row } from '../../../components/Row';

export function PageControls({ picked, file }: Readonly<{ picked: PlanFiles; file: PlanFile }>) {
  return (
    <Row wrap justify="center" gap="none">
      <Button
        variant="text"
        icon="rotate-right"
        label="Quarter turn"
        onPress={() => picked.turn(file)}
      />
      <PageStepper
        page={file.choice.page}
        pages={file.pages}
        onChange={(page) => picked.showPage(file, page)}
      />
    </Row>
  );
}
