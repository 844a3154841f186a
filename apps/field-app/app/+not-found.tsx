export { UnknownLinkScreen as default } from "../components/shell/lost-screens";
