export { SpotListScreen as default } from "../../components/spots/spot-list-screen";
