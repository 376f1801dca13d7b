import { skipToken, useQuery } from '@tanstack/react-query';

import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import { type DataSource, LATEST_UPLOADS, type Upload } from '@/domain/model/video';

import { useAppSelector, useServices } from './hooks';
import { selectMyChannel } from './selectors';

interface MyUploads {
  /** Newest first, without those that have not aired. Undefined with no channel, and until they have loaded. */
  uploads?: Upload[];
  failure?: FailureKind;
}

/** The latest uploads of the creator's own channel. They cost no search. */
export function useMyUploads(source: DataSource): MyUploads {
  const { videoData } = useServices();
  const channel = useAppSelector((state) => selectMyChannel(state, source));
  const keyId = useAppSelector((state) => state.session.keyId);
  const { data, error } = useQuery({
    queryKey: ['myUploads', source, channel?.id, keyId],
    queryFn: channel ? () => videoData[source].uploads(channel, LATEST_UPLOADS) : skipToken,
    select: (uploads) => uploads.filter(({ kind }) => kind !== 'unaired'),
  });
  return { uploads: data, failure: error ? failureKindOf(error) : undefined };
}
