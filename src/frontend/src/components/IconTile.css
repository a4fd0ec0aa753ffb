.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 22%;
}
