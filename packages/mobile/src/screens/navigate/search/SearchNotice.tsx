import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { useDeferredAnnouncement } from '../../../hooks/useAnnouncement';

interface SearchNoticeProps extends Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'tone' | 'children'
> {
  name: 'noResults' | 'allClosed' | 'offline' | 'outsideCoverage';
  query?: string;
}

/** An announced reason why a search has no results. */
export function SearchNotice({
  name,
  query = '',
  ...emptyStateProps
}: SearchNoticeProps) {
  const { t } = useTranslation();
  const title = t(`navigate.search.${name}.title`);
  const message = t(`navigate.search.${name}.message`, { query });
  useDeferredAnnouncement(joinSpokenParts([title, message]));

  return <EmptyState {...emptyStateProps} title={title} message={message} />;
}
