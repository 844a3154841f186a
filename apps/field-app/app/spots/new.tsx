export { NewSpotScreen as default } from "../../components/spots/spot-editor-screens";
