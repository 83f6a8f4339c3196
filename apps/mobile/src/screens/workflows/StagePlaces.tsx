import { placesFor, withStageInStep } from '@emberseal/domain/workflows/editing';
import type { Stage } from '@emberseal/domain/workflows/model';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { OwnProblems } from '../../components/builder/OwnProblems';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { WorkflowBuilder } from './useWorkflowBuilder';

type Props = Readonly<{ builder: WorkflowBuilder; stage: Stage }>;

/** Joins a new stage up in one tap. Once it has a transition, says what is still wrong with it. */
export function StagePlaces({ builder: { design, problems, change }, stage }: Props) {
  const places = placesFor(design, stage);
  if (!stage.label.trim()) return null;
  if (places.length === 0) return <OwnProblems problems={problems} of={stage.key} />;
  return (
    <Card rows title="Where does it come?">
      {places.map((step) => (
        <ListRow
          key={step.from}
          tone="accent"
          icon="source-commit"
          title={`Between ${stageOf(design, step.from)?.label} and ${stageOf(design, step.to)?.label}`}
          subtitle="Its buttons are made for you"
          chevron={false}
          onPress={() => change(withStageInStep(design, stage, step))}
        />
      ))}
    </Card>
  );
}
