"""Operations on meshes and plane sections that know nothing about anatomy."""
