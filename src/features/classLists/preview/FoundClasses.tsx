import { type ReactElement, useState } from 'react';
import { ClassChooser } from './ClassChooser';
import { Preview, type PreviewProps } from './Preview';

/** The preview of what was read, after asking which classes if there are several. */
export function FoundClasses({ classes, onBack, ...destination }: PreviewProps): ReactElement {
  const isOnlyOne = classes.length === 1;
  const [ticked, setTicked] = useState(isOnlyOne ? ['0'] : []);
  const [isChosen, setChosen] = useState(isOnlyOne);

  return isChosen ? (
    <Preview
      {...destination}
      classes={classes.filter((_, index) => ticked.includes(String(index)))}
      onBack={isOnlyOne ? onBack : () => setChosen(false)}
    />
  ) : (
    <ClassChooser
      classes={classes}
      takesSeveral={!destination.into}
      ticked={ticked}
      onTick={setTicked}
      onDone={() => setChosen(true)}
      onBack={onBack}
    />
  );
}
