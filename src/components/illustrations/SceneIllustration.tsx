import { Image } from 'expo-image';

const SCENE_SOURCES = {
  livingRoom: require('../../../assets/illustrations/housing-living-room.jpg'),
  vehicle: require('../../../assets/illustrations/vehicle-side.jpg'),
};

export type SceneName = keyof typeof SCENE_SOURCES;

interface SceneIllustrationProps {
  scene: SceneName;
}

export function SceneIllustration({ scene }: SceneIllustrationProps) {
  return (
    <Image
      source={SCENE_SOURCES[scene]}
      accessibilityLabel=""
      style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: 10 }}
    />
  );
}
