export function GearCatalogueScreen() {
    return null;
}
