import { Fragment } from 'react';
import { Text } from 'react-native';

import { findMatches } from '@/utils/text';

type Props = { text: string; query: string };

/** Goes inside a text element. */
export function Highlighted({ text, query }: Props) {
  const matches = findMatches(text, query);

  return (
    <>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end ?? 0, start)}
          <Text className="bg-primary-container text-on-primary-container">{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end ?? 0)}
    </>
  );
}
