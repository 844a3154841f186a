import { useEffect, useState, type ReactNode } from "react";
import { Image } from "react-native";

import { useSentPhotoUri } from "../../lib/tasks/use-task";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { NotLoaded } from "../ui/loaded";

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
  const query = useSentPhotoUri(path);
  return query.data ? <TaskPhoto uri={query.data} /> : <NotLoaded query={query} shape="part" />;
}

const useStyles = themedStyles((palette) => ({
  photo: { width: "100%", borderRadius: RADIUS.field, backgroundColor: palette.sunken },
}));
