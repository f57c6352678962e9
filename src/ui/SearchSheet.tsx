import type { ReactNode } from 'react';

import { PageControls } from './Page';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  searchText: string;
  onSearch: (text: string) => void;
  onClose: () => void;
  /** The results, as a list that scrolls itself. */
  children: ReactNode;
}

/** A tall sheet with a search field fixed above its results. */
export function SearchSheet(props: SearchSheetProps): ReactNode {
  const { title, searchLabel, searchText, onSearch, onClose, children } = props;
  return (
    <Sheet isList title={title} onClose={onClose}>
      <PageControls>
        <SearchField label={searchLabel} value={searchText} onChangeText={onSearch} />
      </PageControls>
      {children}
    </Sheet>
  );
}
