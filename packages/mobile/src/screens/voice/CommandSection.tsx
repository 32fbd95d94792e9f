import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';

interface CommandSectionProps {
  title: string;
  commands: [intent: string, phrase: string, action: string][];
}

/** It starts collapsed, so that a screen reader user can pass it in one swipe. */
export function CommandSection({ title, commands }: CommandSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [[, firstPhrase]] = commands;
  const quotePhrase = (text: string) => t('voice.quotation', { text });

  return (
    <ListGroup>
      <Touchable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          title={title}
          subtitle={isExpanded ? undefined : quotePhrase(firstPhrase)}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
          }
        />
      </Touchable>
      {isExpanded &&
        commands.map(([, phrase, action]) => (
          <ListRow
            key={phrase}
            icon={MessageCircle}
            title={quotePhrase(phrase)}
            subtitle={action}
          />
        ))}
    </ListGroup>
  );
}
