export { EditSpotScreen as default } from "../../../components/spots/spot-editor-screens";
