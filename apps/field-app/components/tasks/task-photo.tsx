import { useEffect, useState, type ReactNode } from "react";
import { Image } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useSentPhotoUri } from "../../lib/tasks/use-task";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Notice } from "../ui/notice";
import { Skeleton } from "../ui/skeleton";

/** A taller picture would fill the screen. */
const NARROWEST = 3 / 4;

export function TaskPhoto({ uri }: { uri: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(Math.max(NARROWEST, width / height)));
  }, [uri]);
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel="Photo of the finished work"
      resizeMode="contain"
      style={[useStyles().photo, { aspectRatio }]}
    />
  );
}

export function SentPhoto({ path }: { path: string }): ReactNode {
  const { data: uri, error, refetch } = useSentPhotoUri(path);
  const offline = useOffline();
  if (uri) return <TaskPhoto uri={uri} />;
  if (offline)
    return <Notice tone="neutral" icon="image" message="The photo needs a connection." />;
  if (!error) return <Skeleton rows={1} />;
  const retry = { label: "Retry", onPress: () => void refetch() };
  return <Notice tone="danger" message="The photo did not load." action={retry} />;
}

const useStyles = themedStyles((palette) => ({
  photo: { width: "100%", borderRadius: RADIUS.field, backgroundColor: palette.sunken },
}));
