import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { toast, toastError } from '@/lib/toast';
import { countRecognised } from '../reading/readList';

/** `blocks` and `count` come when the photo has been read. */
interface Shot {
  uri: string;
  blocks?: string[];
  count?: number;
}

interface Scan {
  /** The photo on show, if the camera is not. */
  shot?: Shot;
  /** The recognised text of each page, with that of the photo on show. */
  pages: string[][];
  read: (uri: string) => Promise<void>;
  retake: () => void;
  addPage: () => void;
}

/** Only text is kept: a photo is deleted as soon as it is no longer on show. */
export function useScan(): Scan {
  const { devices } = useServices();
  const [earlier, setEarlier] = useState<string[][]>([]);
  const [shot, setShot] = useState<Shot>();
  const onShow = useRef<Shot>(undefined);
  const isOpen = useRef(true);
  const pages = shot?.blocks ? [...earlier, shot.blocks] : earlier;

  const retake = useStableCallback(() => {
    // A photo that cannot be deleted now goes with the temporary files at the next launch.
    if (onShow.current) devices.deletePhoto(onShow.current.uri).catch(() => {});
    onShow.current = undefined;
    setShot(undefined);
  });

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      retake();
    };
  }, [retake]);

  async function read(uri: string): Promise<void> {
    const taken = (onShow.current = { uri });
    if (!isOpen.current) return retake();
    setShot(taken);
    try {
      const blocks = await devices.recogniseText(uri);
      if (onShow.current !== taken) return;
      const count = countRecognised(blocks);
      if (count > 0) return setShot({ uri, blocks, count });
      const hasText = blocks.some((block) => block.trim());
      toast(
        hasText
          ? t`No names were found. Try better light, and keep the page flat.`
          : t`No text was found. Try better light, and keep the page flat.`,
        'warning',
      );
    } catch (error) {
      if (onShow.current !== taken) return;
      toastError(error, t`Text recognition failed. Try again, or import a file.`);
    }
    retake();
  }

  function addPage(): void {
    setEarlier(pages);
    retake();
  }

  return { shot, pages, read, retake, addPage };
}
