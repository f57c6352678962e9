import { useState, type ReactNode } from 'react';

import { PageControls } from './Page';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface SearchContentProps {
  searchLabel: string;
  /** Returns the results for `searchText`, as a list that scrolls itself. */
  children: (searchText: string) => ReactNode;
}

interface SearchSheetProps extends SearchContentProps {
  title: string;
  onClose: () => void;
}

/** A tall sheet with a search field fixed above its results. */
export function SearchSheet({ title, onClose, ...contentProps }: SearchSheetProps): ReactNode {
  return (
    <Sheet isList title={title} onClose={onClose}>
      <SearchContent {...contentProps} />
    </Sheet>
  );
}

function SearchContent({ searchLabel, children }: SearchContentProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <PageControls>
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </PageControls>
      {children(searchText)}
    </>
  );
}
