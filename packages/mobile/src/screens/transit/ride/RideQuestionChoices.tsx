import { LineBadge } from '../../../components/LineBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { RideQuestion } from '../../../domain/ride/questions';
import { useAppDispatch } from '../../../hooks/store';
import { answerRideQuestion } from '../../../store/features/ride/thunks';

export function RideQuestionChoices({ question }: { question: RideQuestion }) {
  const dispatch = useAppDispatch();
  return (
    <ListGroup>
      {question.choices.map(({ label, spokenLabel, line, answer }, index) => (
        <ListRow
          key={index}
          leading={line && <LineBadge line={line.line} color={line.color} />}
          title={label}
          spokenLabel={spokenLabel}
          hasChevron
          onPress={() => dispatch(answerRideQuestion(answer))}
        />
      ))}
    </ListGroup>
  );
}
