import type { ReactNode } from "react";
import { Image } from "react-native";

import { useSentPhotoUri } from "../../lib/tasks/use-task";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { NotLoaded } from "../ui/loaded";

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

export function SentPhoto({ path }: { path: string }): ReactNode {
  const query = useSentPhotoUri(path);
  return query.data ? <TaskPhoto uri={query.data} /> : <NotLoaded query={query} shape="part" />;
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
