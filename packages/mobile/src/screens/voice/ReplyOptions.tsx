import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import {
  CHOICE_PAGE_SIZE,
  listOfferedChoices,
} from '../../domain/voice/dialogue';
import { listConfirmationChoices } from '../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../domain/voice/types';
import { useAppDispatch } from '../../hooks/store';
import { submitVoiceRequest } from '../../store/workflows/voice/thunks';

/** The replies to `answer` that can also be given by touch. */
export function ReplyOptions({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { choices, menuItems, question } = answer;
  const submitRequest = (request: VoiceRequest) =>
    dispatch(submitVoiceRequest(request));

  if (question?.confirmation && !choices) {
    return (
      <ButtonRow>
        {(menuItems ?? listConfirmationChoices(question.confirmation, t)).map(
          ({ title, request }) => (
            <Button
              key={title}
              label={title}
              variant="heroOutline"
              onPress={() => submitRequest(request)}
            />
          )
        )}
      </ButtonRow>
    );
  }
  if (!choices) return null;
  return (
    <>
      <ListGroup>
        {listOfferedChoices(answer).map(
          ({ title, subtitle, spokenText, request }, index) => (
            <ListRow
              key={index}
              leading={
                <AppText
                  variant="title"
                  color="primary"
                  isCentered
                  style={styles.number}
                >
                  {index + 1}
                </AppText>
              }
              title={title}
              subtitle={subtitle}
              spokenLabel={t('voice.choices.item', {
                position: index + 1,
                text: spokenText,
              })}
              hasChevron
              onPress={() => submitRequest(request)}
            />
          )
        )}
      </ListGroup>
      {choices.length > CHOICE_PAGE_SIZE && (
        <Button
          label={t('voice.choices.showMore')}
          variant="heroOutline"
          onPress={() => submitRequest({ intent: 'next_result', slots: {} })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The digits differ in width.
  number: { minWidth: 16 },
});
