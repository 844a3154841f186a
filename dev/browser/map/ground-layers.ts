import { FONT } from "@kerbhound/field-app/lib/theme/metrics";
import type { Palette } from "@kerbhound/field-app/lib/theme/palette";
import L from "leaflet";
import {
  exp,
  leafletLayer,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type PaintRule,
} from "protomaps-leaflet";

const TILE_ZOOM = 13;
const CHICAGO = L.latLngBounds([41.772, -87.802], [41.967, -87.584]);

function ofClass(...classes: string[]): Filter {
  return (_zoom, { props }) => classes.includes(String(props.class));
}

function roads(color: string, widthAtTileZoom: number, ...classes: string[]): PaintRule {
  const width = exp(1.6, [
    [TILE_ZOOM, widthAtTileZoom],
    [19, widthAtTileZoom * 10 + 20],
  ]);
  return {
    dataLayer: "road",
    filter: ofClass(...classes),
    symbolizer: new LineSymbolizer({ color, width }),
  };
}

function streets({ map }: Palette): L.Layer {
  // Land is painted only where a tile has arrived, so the grid shows through wherever none has.
  const land: PaintRule["symbolizer"] = {
    before(context) {
      context.fillStyle = map.land;
      context.fillRect(0, 0, 256, 256);
    },
    draw() {},
  };
  return leafletLayer({
    url: "/dev/tiles/{z}-{x}-{y}.mvt",
    maxDataZoom: TILE_ZOOM,
    minNativeZoom: TILE_ZOOM,
    minZoom: 10,
    maxZoom: 22,
    ...{ levelDiff: 0 },
    bounds: CHICAGO,
    paintRules: [
      { dataLayer: "road", symbolizer: land },
      {
        dataLayer: "landuse",
        filter: ofClass("park", "grass", "wood", "pitch", "cemetery"),
        symbolizer: new PolygonSymbolizer({ fill: map.park }),
      },
      { dataLayer: "water", symbolizer: new PolygonSymbolizer({ fill: map.water }) },
      roads(map.road, 1, "street", "street_limited", "link", "motorway_link"),
      roads(map.road, 2.2, "tertiary", "secondary", "primary", "trunk", "motorway"),
    ],
    labelRules: [
      {
        dataLayer: "road_label",
        minzoom: 15,
        symbolizer: new LineLabelSymbolizer({
          font: `11px ${FONT.medium}`,
          fill: map.label,
          stroke: map.land,
          width: 2,
        }),
      },
    ],
  }) as unknown as L.Layer;
}

function blankGrid({ map }: Palette): L.Layer {
  const lines = [0, 90].map(
    (angle) => `linear-gradient(${angle}deg, ${map.grid} 1px, transparent 0) 0 0 / 32px 32px`,
  );
  class Grid extends L.GridLayer {
    override createTile(): HTMLElement {
      const tile = document.createElement("div");
      tile.style.background = lines.join();
      return tile;
    }
  }
  return new Grid();
}

/** Chicago's streets, over a blank grid that covers the rest of the world. */
export function groundLayers(palette: Palette): L.LayerGroup {
  return L.layerGroup([blankGrid(palette), streets(palette)]);
}
