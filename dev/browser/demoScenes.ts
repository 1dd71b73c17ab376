import excavatorClose from '../photos/equipment-excavator-close.jpg';
import excavator from '../photos/equipment-excavator.jpg';
import generatorClose from '../photos/equipment-generator-close.jpg';
import generator from '../photos/equipment-generator.jpg';
import bathroomClose from '../photos/housing-bathroom-close.jpg';
import bathroom from '../photos/housing-bathroom.jpg';
import bedroomClose from '../photos/housing-bedroom-close.jpg';
import bedroom from '../photos/housing-bedroom.jpg';
import entranceClose from '../photos/housing-entrance-close.jpg';
import entrance from '../photos/housing-entrance.jpg';
import kitchenClose from '../photos/housing-kitchen-close.jpg';
import kitchen from '../photos/housing-kitchen.jpg';
import livingRoomClose from '../photos/housing-living-room-close.jpg';
import livingRoom from '../photos/housing-living-room.jpg';
import documentsClose from '../photos/vehicle-documents-close.jpg';
import documents from '../photos/vehicle-documents.jpg';
import frontClose from '../photos/vehicle-front-close.jpg';
import front from '../photos/vehicle-front.jpg';
import interiorClose from '../photos/vehicle-interior-close.jpg';
import interior from '../photos/vehicle-interior.jpg';
import rearClose from '../photos/vehicle-rear-close.jpg';
import rear from '../photos/vehicle-rear.jpg';
import rightSideClose from '../photos/vehicle-right-side-close.jpg';
import rightSide from '../photos/vehicle-right-side.jpg';
import rimClose from '../photos/vehicle-rim-close.jpg';
import rim from '../photos/vehicle-rim.jpg';
import sideClose from '../photos/vehicle-side-close.jpg';
import side from '../photos/vehicle-side.jpg';

/** Each scene has a wide shot and a close-up. `zonePattern` matches English and French names. */
const DEMO_SCENES = [
  { zonePattern: /front|avant/i, assetIds: [front, frontClose] },
  { zonePattern: /rear|arrière/i, assetIds: [rear, rearClose] },
  { zonePattern: /left|gauche/i, assetIds: [side, sideClose] },
  { zonePattern: /right|droit/i, assetIds: [rightSide, rightSideClose] },
  { zonePattern: /rim|jante/i, assetIds: [rim, rimClose] },
  { zonePattern: /interior|intérieur|habitacle/i, assetIds: [interior, interiorClose] },
  { zonePattern: /document|papier/i, assetIds: [documents, documentsClose] },
  { zonePattern: /entrance|entrée/i, assetIds: [entrance, entranceClose] },
  { zonePattern: /living|séjour|salon/i, assetIds: [livingRoom, livingRoomClose] },
  { zonePattern: /kitchen|cuisine/i, assetIds: [kitchen, kitchenClose] },
  { zonePattern: /bedroom|chambre/i, assetIds: [bedroom, bedroomClose] },
  { zonePattern: /bath|bain/i, assetIds: [bathroom, bathroomClose] },
  { zonePattern: /excavator|pelle/i, assetIds: [excavator, excavatorClose] },
];

const DEFAULT_ASSET_IDS = [generator, generatorClose];

export const DEMO_ASSET_IDS = [
  ...DEMO_SCENES.flatMap((scene) => scene.assetIds),
  ...DEFAULT_ASSET_IDS,
];

export function findZoneAssetIds(zoneName: string): number[] {
  return (
    DEMO_SCENES.find((scene) => scene.zonePattern.test(zoneName))?.assetIds ?? DEFAULT_ASSET_IDS
  );
}
