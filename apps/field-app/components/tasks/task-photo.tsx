import type { ReactNode } from "react";
import { Image } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useSentPhotoUri } from "../../lib/tasks/use-task";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Notice } from "../ui/notice";
import { Skeleton } from "../ui/skeleton";

/** In a square, which suits a photo of either way up without measuring it. */
export function TaskPhoto({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel="Photo of the finished work"
      resizeMode="contain"
      style={useStyles().photo}
    />
  );
}

/** In words of its own: "not saved" under a completion would read as if the work were lost. */
export function SentPhoto({ path }: { path: string }): ReactNode {
  const { data: uri, error, refetch } = useSentPhotoUri(path);
  const offline = useOffline();
  if (uri) return <TaskPhoto uri={uri} />;
  if (offline)
    return <Notice tone="neutral" icon="image" message="The photo needs a connection." />;
  if (!error) return <Skeleton shape="part" />;
  const retry = { label: "Retry", onPress: () => void refetch() };
  return <Notice tone="danger" message="The photo did not load." action={retry} />;
}

const useStyles = themedStyles((palette) => ({
  photo: {
    width: "100%",
    maxWidth: 380,
    aspectRatio: 1,
    alignSelf: "center",
    borderRadius: RADIUS.field,
    backgroundColor: palette.sunken,
  },
}));
